import type { CrashReporter, ErrorSource } from '@/shared/types/crash-reporter';

interface FakeCrashReporter extends CrashReporter {
  isEnabled: boolean;
  /** Every `reportError` call, also those made while disabled. */
  readonly reports: { error: unknown; source: ErrorSource }[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reporter: FakeCrashReporter = {
    isEnabled: false,
    reports: [],
    setEnabled(isEnabled) {
      reporter.isEnabled = isEnabled;
    },
    reportError(error, source) {
      reporter.reports.push({ error, source });
    },
  };
  return reporter;
}
