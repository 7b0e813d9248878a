export { SavedSuggestionsScreen as default } from '@/components/featureScreens';
