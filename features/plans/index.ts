export { PlanCheck } from './components/PlanCheck';
export { PlanSections } from './components/PlanSections';
export { TravelStateSwitcher } from './components/TravelStateSwitcher';
export { useWarningsState } from './hooks/useWarningsState';
export { PlanDetailScreen } from './screens/PlanDetailScreen';
export { RecentlyDeletedScreen } from './screens/RecentlyDeletedScreen';
