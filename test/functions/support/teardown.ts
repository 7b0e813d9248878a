import { adminDatabase } from '@/dev/seed/adminDatabase';

afterAll(() => adminDatabase.terminate());
