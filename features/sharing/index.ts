export { FamilyCopyNotice } from './components/FamilyCopyNotice';
export { ShareActions } from './components/ShareActions';
export { useExportPdf } from './hooks/useExportPdf';
export { SendToFamilyScreen } from './screens/SendToFamilyScreen';
export { ShareStatusScreen } from './screens/ShareStatusScreen';
