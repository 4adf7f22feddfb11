export { PlanReadyScreen } from './screens/PlanReadyScreen';
export { WizardScreen } from './screens/WizardScreen';
