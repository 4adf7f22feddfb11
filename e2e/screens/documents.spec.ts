import { expect, test } from '@playwright/test';

import { createPlanPdf } from '@/features/sharing/pdf/plan-pdf';

import { createEmailAddress, getEmails } from '../support/inbox';
import { expectNoAxeViolations } from '../support/screens';
import { createPlanMailer, DOCUMENT_PLANS } from '../support/sharing';

for (const [name, plan] of Object.entries(DOCUMENT_PLANS)) {
  test(`email and PDF: ${name}`, async ({ page, request }) => {
    const address = createEmailAddress('nan');
    const sendPlan = await createPlanMailer(request, plan);
    await sendPlan([address]);
    await expect.poll(() => getEmails(address)).toHaveLength(1);

    await page.setContent((await getEmails(address))[0]!.html);
    await page.screenshot({ path: `screenshots/documents/email-${name}.png`, fullPage: true });
    await expectNoAxeViolations(page);

    await page.setContent(createPlanPdf(plan, 'VIC').html);
    await page.pdf({ path: `screenshots/documents/plan-${name}.pdf`, preferCSSPageSize: true });
  });
}
