import { useMutation } from '@tanstack/react-query';

import type { Plan } from '@/domain/plan';
import { useServices } from '@/services/services-context';
import { useSettings } from '@/services/settings';
import { showErrorMessage } from '@/shared/utils/messages';

import { createPlanPdf } from '../pdf/plan-pdf';

interface PdfExport {
  /** Shows its own failure, so the caller has nothing to handle. */
  exportPdf: (plan: Plan) => void;
  isExporting: boolean;
}

export function useExportPdf(): PdfExport {
  const { pdfExporter } = useServices();
  const { region } = useSettings();
  const { mutate, isPending } = useMutation({
    mutationFn: (plan: Plan) => pdfExporter.exportPdf(createPlanPdf(plan, region)),
    onError: () => showErrorMessage('Couldn’t make the PDF. Try again.'),
  });
  return { exportPdf: mutate, isExporting: isPending };
}
