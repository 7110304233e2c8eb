import type {Clip} from '@/engine/film/model';

export interface SectionProps {
  clip: Clip;
  /** Opens the colour picker on a slot; null closes it. */
  onEditColor: (slotKey: string | null) => void;
}
