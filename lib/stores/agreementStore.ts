import { agreementOptionsSchema, type AgreementOptions } from '@/domain/agreement/options';
import { renderAgreement } from '@/domain/agreement/renderAgreement';
import type { Couple } from '@/domain/couple/couple';
import type { RuleVersion } from '@/domain/rules/proposal';

import { exportPdf } from '../platform/fileExport';
import { DeviceStore } from './core/deviceStore';

/** The last export's options, keyed by couple id. Legal names are stored nowhere else. */
export const agreementOptions = new DeviceStore<AgreementOptions>({
  area: 'cache',
  name: 'agreementOptions',
  schema: agreementOptionsSchema,
});

export function exportAgreement(
  version: RuleVersion,
  couple: Couple,
  options: AgreementOptions,
): Promise<void> {
  agreementOptions.set(couple.id, options);
  return exportPdf(`agreement-v${version.versionNo}`, renderAgreement(version, couple, options));
}
