/** The plan as headed lists of rows, which the PDF and the preview both render. */
import { getEffectiveDecision } from '@/domain/eligibility';
import { getNamedDestinations, getPlanName, type Plan } from '@/domain/plan';
import {
  describeAddress,
  describeAssessment,
  describeDecision,
  describeHousehold,
  describeSetting,
  getContactName,
  getListedContacts,
  getTriggerHeading,
  hasKitLabel,
  joinParts,
} from '@/domain/plan-summary';
import { getWarningsState, type AustralianState, type Region } from '@/domain/regions';
import { LABELS, NOTICES, STATES } from '@/shared/generated/reference';
import { formatDayWithYear } from '@/shared/utils/dates';

export type DocumentRowStyle = 'title' | 'lead' | 'strong' | 'body' | 'note';

export interface DocumentRow {
  text: string;
  style: DocumentRowStyle;
  /** Shown before the text: a list number or a checkbox. */
  marker?: string;
  /** Shown in bold at the end of the row. */
  trailingText?: string;
}

export interface DocumentSection {
  heading: string;
  rows: DocumentRow[];
  layout?: 'boxed' | 'columns';
}

const UNANSWERED = 'Not answered yet';

/** One row for each text that is present. */
function createRows(style: DocumentRowStyle, texts: (string | null)[]): DocumentRow[] {
  return texts.flatMap((text) => (text?.trim() ? [{ text, style }] : []));
}

function createSection(
  heading: string,
  rows: DocumentRow[],
  layout?: DocumentSection['layout'],
): DocumentSection {
  return { heading, layout, rows: rows.length > 0 ? rows : createRows('note', [UNANSWERED]) };
}

function createCheckboxRow(text: string, isChecked: boolean): DocumentRow {
  return { text, style: 'body', marker: isChecked ? '✓' : '☐' };
}

function createTitleSection(plan: Plan): DocumentSection {
  const updatedDate = formatDayWithYear(plan.updatedAt);
  return createSection(`Bushfire plan · ${LABELS.status[plan.status]} · Updated ${updatedDate}`, [
    ...createRows('title', [getPlanName(plan)]),
    ...createRows('body', [joinParts([plan.property.label, describeAddress(plan.property)])]),
  ]);
}

function createDecisionSection(plan: Plan): DocumentSection {
  const isDefending = getEffectiveDecision(plan) === 'StayAndDefend';
  const rows = [
    ...createRows('lead', [describeDecision(plan)]),
    ...createRows('strong', isDefending ? [...NOTICES.defendCautions] : []),
    ...createRows('body', [plan.status === 'Ready' ? null : NOTICES.unconfirmedPlan[plan.status]]),
  ];
  return createSection('Our decision', rows, 'boxed');
}

function createDestinationRows(plan: Plan): DocumentRow[] {
  return getNamedDestinations(plan).flatMap((destination, index): DocumentRow[] => [
    { text: destination.name, style: 'strong', marker: `${index + 1}.` },
    ...createRows('body', [destination.route]),
  ]);
}

function createContactRows(plan: Plan): DocumentRow[] {
  return getListedContacts(plan).map((contact) => ({
    text: joinParts([contact.name, contact.role]) ?? getContactName(contact),
    style: 'body',
    trailingText: contact.phone,
  }));
}

function createWarningsRows(state: AustralianState | null): DocumentRow[] {
  if (!state) return createRows('strong', ['For warnings, use your state’s official site.']);
  const { warningsSite, informationLine } = STATES[state];
  const phoneLine = informationLine && `${informationLine.name} ${informationLine.phone}`;
  return [
    ...createRows('strong', [`For warnings: ${warningsSite.name}, ${warningsSite.url}`]),
    ...createRows('body', [joinParts([phoneLine, 'ABC local radio'])]),
  ];
}

/** The first page, which stands alone. `region` supplies the official site for a plan with no state. */
export function createFridgeSections(plan: Plan, region: Region | null): DocumentSection[] {
  const state = getWarningsState(plan.property.state, region);
  const { leaveWhen, transportPlan, backupShelter } = plan.trigger;
  return [
    createTitleSection(plan),
    createDecisionSection(plan),
    createSection(getTriggerHeading(plan), createRows('lead', [leaveWhen])),
    createSection('Places to go', createDestinationRows(plan)),
    createSection('How we leave', createRows('body', [transportPlan])),
    createSection('Who to call', [
      { text: 'In an emergency', style: 'body', trailingText: NOTICES.emergencyNumber },
      ...createContactRows(plan),
    ]),
    createSection('If it’s too late to leave', createRows('body', [backupShelter])),
    createSection(
      NOTICES.notAWarning,
      [...createWarningsRows(state), ...createRows('note', [NOTICES.checkRating])],
      'boxed',
    ),
  ];
}

/** The rest of the plan, which follows the first page. */
export function createDetailSections(plan: Plan): DocumentSection[] {
  const { household, property, assessment, trigger, scenario } = plan;
  const kitRows = trigger.kitItems
    .filter(hasKitLabel)
    .map((kitItem) => createCheckboxRow(kitItem.label, kitItem.packed));
  const prepItemRows = LABELS.prepItems.map(({ title }, index) =>
    createCheckboxRow(title, assessment.prepItems[index] === true),
  );
  return [
    createSection('The rest of our plan', [
      ...createRows('lead', [getPlanName(plan)]),
      ...createRows('body', [scenario && `Scenario: ${LABELS.scenario[scenario]}`]),
    ]),
    createSection('Emergency kit', kitRows, 'columns'),
    createSection('Household', [
      ...createRows('strong', [describeHousehold(household)]),
      ...createRows('body', [
        household.animalPlan && `Animals: ${household.animalPlan}`,
        household.notes,
      ]),
    ]),
    createSection('Property', [
      ...createRows('strong', [property.label]),
      ...createRows('body', [describeAddress(property), describeSetting(property)]),
    ]),
    createSection('How prepared we are', createRows('body', describeAssessment(assessment))),
    createSection('Property checks', prepItemRows, 'columns'),
    createSection('Made with Saltbush', createRows('note', [NOTICES.disclaimer])),
  ];
}
