import { ARTWORK_COLORS, type ArtworkColors } from '../../constants/artwork-colors';
import { useTheme } from '../../hooks/useTheme';

export function useArtworkColors(): ArtworkColors {
  return ARTWORK_COLORS[useTheme().scheme];
}
