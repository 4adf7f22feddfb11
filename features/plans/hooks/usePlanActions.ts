import { StackActions, useNavigation } from '@react-navigation/native';

import type { Plan } from '@/domain/plan';
import { PlanLimitError, usePlanCommands } from '@/services/plans';
import { showErrorMessage, showMessage } from '@/shared/utils/messages';

/** Each action reports its own outcome to the user and never rejects. */
interface PlanActions {
  duplicate: () => Promise<void>;
  deleteWithUndo: () => Promise<void>;
  restore: () => Promise<void>;
  toggleKitItem: (index: number) => Promise<void>;
}

function showFailure(error: unknown, fallbackMessage: string): void {
  showErrorMessage(error instanceof PlanLimitError ? error.message : fallbackMessage);
}

function togglePacked(plan: Plan, toggledIndex: number): Plan {
  const kitItems = plan.trigger.kitItems.map((kitItem, index) =>
    index === toggledIndex ? { ...kitItem, packed: !kitItem.packed } : kitItem,
  );
  return { ...plan, trigger: { ...plan.trigger, kitItems } };
}

export function usePlanActions(planId: string): PlanActions {
  const navigation = useNavigation();
  const { duplicatePlan, deletePlan, restorePlan, editPlan } = usePlanCommands();

  async function duplicate(): Promise<void> {
    try {
      const { id } = await duplicatePlan(planId);
      navigation.dispatch(StackActions.replace('PlanDetail', { planId: id }));
      showMessage('Copy made. You’re looking at it now.');
    } catch (error) {
      showFailure(error, 'Couldn’t copy this plan. Please try again.');
    }
  }

  async function restore(): Promise<void> {
    try {
      await restorePlan(planId);
      showMessage('Plan restored');
    } catch (error) {
      showFailure(error, 'Couldn’t restore this plan. Please try again.');
    }
  }

  async function deleteWithUndo(): Promise<void> {
    try {
      await deletePlan(planId);
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
      showMessage('Plan deleted', { label: 'Undo', onPress: () => void restore() });
    } catch (error) {
      showFailure(error, 'Couldn’t delete this plan. Please try again.');
    }
  }

  async function toggleKitItem(index: number): Promise<void> {
    try {
      await editPlan(planId, (plan) => togglePacked(plan, index));
    } catch (error) {
      showFailure(error, 'Couldn’t save that tick. Please try again.');
    }
  }

  return { duplicate, deleteWithUndo, restore, toggleKitItem };
}
