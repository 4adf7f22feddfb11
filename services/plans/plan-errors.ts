import { LIMITS } from '@/shared/generated/reference';

/** `message` is text for the user. */
export class PlanLimitError extends Error {
  constructor() {
    super(`You can keep up to ${LIMITS.count.plans} plans. Delete one to make room.`);
    this.name = 'PlanLimitError';
  }
}

export class PlanNotFoundError extends Error {
  constructor(id: string) {
    super(`No plan with id ${id} is visible to the current session.`);
    this.name = 'PlanNotFoundError';
  }
}
