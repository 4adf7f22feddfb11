import type { KitItem } from './plan';
import type { PlanAnswers } from './plan-answers';

type KitInputs = Pick<PlanAnswers, 'scenario' | 'household'>;

const BASE_LABELS = [
  'Water: 3 L each a day',
  'Food for two days',
  'Medicines and scripts',
  'First aid kit',
  'Battery radio and spare batteries',
  'Waterproof torch',
  'Pure wool blankets',
  'Long cotton clothes and sturdy shoes',
  'P2 masks',
  'Phone and charger',
  'Cash, cards and ID',
  'Important papers and photos',
];
const EXTRA_HELP_LABELS = [
  'Medical aids and care plans',
  'Supplies for anyone who needs extra help',
];
const PET_LABELS = ['Pet leads or carriers', 'Pet food, water and medicines'];
const LIVESTOCK_LABELS = ['Stock records and vet’s number'];
const TRAVEL_LABELS = ['Paper map with routes and fuel stops'];

function getSuggestedLabels({ scenario, household }: KitInputs): string[] {
  return [
    ...BASE_LABELS,
    ...(household.specialNeeds ? EXTRA_HELP_LABELS : []),
    ...(household.pets ? PET_LABELS : []),
    ...(household.livestock ? LIVESTOCK_LABELS : []),
    ...(scenario === 'Travelling' ? TRAVEL_LABELS : []),
  ];
}

/** Returns the fire agencies' kit list, tailored to the household. */
export function createSuggestedKit(inputs: KitInputs): KitItem[] {
  return getSuggestedLabels(inputs).map((label) => ({ label, packed: false }));
}

/** Returns the suggested items that the kit lacks, such as pet supplies after a pet is added. */
export function getMissingKitItems(answers: PlanAnswers): KitItem[] {
  const labels = new Set(answers.trigger.kitItems.map(({ label }) => label.trim().toLowerCase()));
  return createSuggestedKit(answers).filter(({ label }) => !labels.has(label.toLowerCase()));
}
