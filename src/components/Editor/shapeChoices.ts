import type {IconName} from '@/components/ui/Icon';
import type {ShapeKind} from '@/engine/film/payloads/shape';

export const SHAPE_CHOICES: readonly {
  value: ShapeKind;
  label: string;
  icon: IconName;
}[] = [
  {value: 'rectangle', label: 'Rectangle', icon: 'square'},
  {value: 'ellipse', label: 'Ellipse', icon: 'circle'},
  {value: 'line', label: 'Line', icon: 'minus'},
  {value: 'star', label: 'Star', icon: 'star'},
];
