import { formatCount } from '@/shared/utils/text';

import type { Household, Plan } from './plan';
import { hasKitLabel } from './plan-summary';

interface ChecklistTask {
  /** Stable across plan edits, because ticks are stored under it. */
  id: string;
  label: string;
  detail?: string | null;
}

export interface Checklist {
  title: string;
  note?: string;
  tasks: ChecklistTask[];
}

const CLOTHING_TASK: ChecklistTask = {
  id: 'clothing',
  label: 'Cover up in cotton or wool',
  detail: 'Long sleeves, long trousers and leather boots',
};
const OUTDOOR_ITEMS_TASK: ChecklistTask = {
  id: 'outdoorItems',
  label: 'Move mats and outdoor furniture',
};

function getUnpackedLabels({ trigger }: Plan): string[] {
  const unpackedItems = trigger.kitItems.filter((item) => hasKitLabel(item) && !item.packed);
  return [...new Set(unpackedItems.map((item) => item.label))];
}

function buildKitTask(plan: Plan, label: string): ChecklistTask {
  const unpackedCount = getUnpackedLabels(plan).length;
  const detail = `${formatCount(unpackedCount, 'thing')} still to pack, listed below`;
  return { id: 'kit', label, detail: unpackedCount > 0 ? detail : null };
}

function buildPetTasks({ pets, animalPlan }: Household): ChecklistTask[] {
  if (!pets) {
    return [];
  }
  const restraints = pets === 1 ? 'a lead or carrier' : 'leads or carriers';
  return [
    { id: 'pets', label: `${formatCount(pets, 'pet')}, with ${restraints}`, detail: animalPlan },
  ];
}

function buildExtraHelpTasks({ specialNeeds }: Household): ChecklistTask[] {
  if (!specialNeeds) {
    return [];
  }
  const people = formatCount(specialNeeds, 'person who needs', 'people who need');
  return [{ id: 'extraHelp', label: `Supplies for ${people} extra help` }];
}

function buildHeadCountTasks({ people }: Household): ChecklistTask[] {
  if (!people || people === 1) {
    return [];
  }
  const label = people === 2 ? 'Both of you accounted for' : `All ${people} people accounted for`;
  return [{ id: 'headCount', label }];
}

function buildLivestockChecklists({ livestock, animalPlan }: Household): Checklist[] {
  if (!livestock) {
    return [];
  }
  const tasks = [
    {
      id: 'stockPaddock',
      label: 'Move stock to a large, bare paddock with water',
      detail: animalPlan,
    },
    { id: 'stockGates', label: 'Open internal gates', detail: 'Never let animals onto a road' },
    { id: 'stockRugs', label: 'Take off rugs and synthetic halters' },
  ];
  return [
    { title: 'The day before', note: 'Once a fire is near, it’s too late to move stock.', tasks },
  ];
}

/** The kit items that the plan does not record as packed. Null when there are none. */
export function buildPackingChecklist(plan: Plan): Checklist | null {
  const tasks = getUnpackedLabels(plan).map((label) => ({ id: `pack:${label}`, label }));
  return tasks.length > 0 ? { title: 'Still to pack', tasks } : null;
}

export function buildLeavingChecklists(plan: Plan): Checklist[] {
  const { household, scenario } = plan;
  const propertyTasks =
    scenario === 'Travelling' ? [] : [{ id: 'gas', label: 'Turn off the gas' }, OUTDOOR_ITEMS_TASK];
  const tasks = [
    buildKitTask(plan, 'Emergency kit'),
    { id: 'medicines', label: 'Medicines and scripts' },
    ...buildExtraHelpTasks(household),
    ...buildPetTasks(household),
    { id: 'essentials', label: 'Phone, charger, cards and ID' },
    CLOTHING_TASK,
    ...propertyTasks,
    ...buildHeadCountTasks(household),
  ];
  return [...buildLivestockChecklists(household), { title: 'Before you go', tasks }];
}

export function buildDefendingChecklists(plan: Plan): Checklist[] {
  const preparationTasks = [
    CLOTHING_TASK,
    { id: 'pump', label: 'Pump fuelled and hoses connected' },
    { id: 'tools', label: 'Ladder, buckets, mops and shovels ready' },
    OUTDOOR_ITEMS_TASK,
    ...buildPetTasks(plan.household),
    buildKitTask(plan, 'Emergency kit ready, in case you leave'),
  ];
  const arrivalTasks = [
    { id: 'closeUp', label: 'Close doors, windows and vents', detail: 'Turn off the cooling' },
    {
      id: 'goInside',
      label: 'Get inside before the fire arrives',
      detail: 'Never stand on the roof',
    },
    ...buildHeadCountTasks(plan.household),
    { id: 'water', label: 'Keep drinking water' },
    {
      id: 'embers',
      label: 'Check for embers, in the roof too',
      detail: 'They can start fires for hours',
    },
  ];
  return [
    ...buildLivestockChecklists(plan.household),
    { title: 'Get ready to defend', note: 'Don’t expect a fire truck.', tasks: preparationTasks },
    { title: 'If a fire comes', tasks: arrivalTasks },
  ];
}
