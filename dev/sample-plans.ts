import { createEmptyPlan, type Plan } from '@/domain/plan';
import { LIMITS } from '@/shared/generated/reference';
import { truncateCodePoints } from '@/shared/utils/text';

// Phone numbers come from the ranges that the ACMA reserves for fiction.

const SAMPLE_TIME = '2027-01-08T09:15:00.000Z';

function createSampleId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** Returns a Ready plan to leave early. */
export function createReadyPlan(overrides: Partial<Plan> = {}): Plan {
  return {
    ...createEmptyPlan(new Date(SAMPLE_TIME)),
    name: 'Home on a workday',
    scenario: 'HomeWorkday',
    status: 'Ready',
    decision: 'LeaveEarly',
    currentStep: 7,
    progress: 100,
    reviewedAt: SAMPLE_TIME,
    property: {
      label: 'Kinglake',
      address: '12 Example Road',
      locality: 'Kinglake',
      state: 'VIC',
      lat: -37.5258,
      lng: 145.3518,
      type: 'House',
      bushDistance: 'Under100m',
    },
    household: {
      people: 4,
      specialNeeds: 1,
      pets: 2,
      livestock: false,
      notes: 'The asthma puffer is in the kitchen drawer.',
      animalPlan: 'Both dogs come with us. Their leads hang by the back door.',
    },
    assessment: {
      mobilityOk: true,
      trainedDefender: false,
      prepItems: [true, true, false, true, false, false, true, true],
    },
    trigger: {
      leaveWhen: 'Tomorrow’s fire danger is Extreme or Catastrophic. We go the night before.',
      transportPlan: 'In our own car.',
      backupShelter: 'The laundry, which has a door to the outside.',
      kitItems: [
        { label: 'Battery radio', packed: true },
        { label: 'Waterproof torch', packed: true },
        { label: 'First aid kit', packed: true },
        { label: 'Woollen blankets', packed: false },
      ],
    },
    destinations: [
      {
        id: createSampleId(1),
        name: 'Nan’s place, Preston',
        route: 'Whittlesea Rd, then Plenty Rd',
        order: 1,
      },
      { id: createSampleId(2), name: 'Eltham Library', route: 'South via St Andrews', order: 2 },
    ],
    contacts: [{ id: createSampleId(3), name: 'Nan', phone: '0491 570 156', role: 'Family' }],
    ...overrides,
  };
}

/** Returns a Ready plan to stay and defend, for an eligible household with livestock. */
export function createDefendPlan(overrides: Partial<Plan> = {}): Plan {
  const plan = createReadyPlan();
  return {
    ...plan,
    name: 'Weekend on the farm',
    scenario: 'HomeWeekend',
    decision: 'StayAndDefend',
    eligibleToDefend: true,
    property: { ...plan.property, label: 'The farm', type: 'Farm' },
    household: {
      people: 2,
      specialNeeds: 0,
      pets: 0,
      livestock: true,
      notes: null,
      animalPlan: 'The cattle go to the bare paddock by the dam.',
    },
    assessment: {
      mobilityOk: true,
      trainedDefender: true,
      prepItems: Array<boolean>(8).fill(true),
    },
    trigger: { ...plan.trigger, leaveWhen: 'Tomorrow’s fire danger is Catastrophic.' },
    ...overrides,
  };
}

/** Returns a draft whose first four steps are complete. */
export function createDraftPlan(overrides: Partial<Plan> = {}): Plan {
  const { property, household, assessment } = createReadyPlan();
  return {
    ...createEmptyPlan(new Date(SAMPLE_TIME)),
    name: 'Summer at the coast',
    scenario: 'HolidayHouse',
    currentStep: 5,
    progress: 57,
    property: { ...property, label: 'Beach shack', locality: 'Lorne', lat: -38.54, lng: 143.97 },
    household,
    assessment,
    ...overrides,
  };
}

function createLongText(phrase: string, length: number): string {
  return `${truncateCodePoints(`${phrase} `.repeat(length), length - 1)}.`;
}

/** Returns a Ready plan with every text and list at its limit. */
export function createLargestPlan(overrides: Partial<Plan> = {}): Plan {
  const { length, count } = LIMITS;
  const plan = createReadyPlan();
  const longAnswer = createLongText('We agreed on this together over dinner', length.longAnswer);
  return {
    ...plan,
    name: createLongText('School holidays with the whole family at home', length.planName),
    property: {
      ...plan.property,
      label: createLongText('The weatherboard house on the ridge', length.shortText),
      address: createLongText('1234 Example Mountain Tourist Road', length.address),
      locality: createLongText('Kinglake Central', length.shortText),
    },
    household: {
      people: count.people,
      specialNeeds: count.people,
      pets: count.pets,
      livestock: true,
      notes: createLongText('The spare medicines are in the hall cupboard', length.notes),
      animalPlan: longAnswer,
    },
    trigger: {
      leaveWhen: createLongText('The night before an Extreme day', length.leaveWhen),
      transportPlan: longAnswer,
      backupShelter: longAnswer,
      kitItems: Array.from({ length: count.kitItems }, (_, index) => ({
        label: createLongText(`Item ${index + 1} from the shed`, length.shortText),
        packed: index % 2 === 0,
      })),
    },
    destinations: Array.from({ length: count.destinations }, (_, index) => ({
      id: createSampleId(10 + index),
      name: createLongText(`Place ${index + 1} in the city`, length.shortText),
      route: createLongText('Down the main road and onto the freeway', length.route),
      order: index + 1,
    })),
    contacts: Array.from({ length: count.contacts }, (_, index) => ({
      id: createSampleId(20 + index),
      name: createLongText(`Contact ${index + 1} Featherstonehaugh`, length.shortText),
      phone: '+61 491 570 156',
      role: createLongText('Neighbour with a trailer', length.shortText),
    })),
    ...overrides,
  };
}
