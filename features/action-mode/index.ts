export { ActionModeScreen } from './screens/ActionModeScreen';
export { ShelterScreen } from './screens/ShelterScreen';
