export { OfficialSiteBanner } from './components/OfficialSiteBanner';
export { RegionList, RegionSheet } from './components/RegionSheet';
export { WeatherSiteRow } from './components/WeatherSiteRow';
export { useLinks } from './hooks/useLinks';
