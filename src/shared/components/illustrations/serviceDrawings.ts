import type {Tone} from '../../../theme';
import type {IconName} from '../ui/Icon';

interface ServiceDrawingDefinition {
  tone: Tone;
  icon: IconName;
  outlineIcon: IconName;
  /** SVG path drawn below the air conditioner. */
  detailPath: string;
}

export const SERVICE_DRAWINGS = {
  repair: {
    tone: 'info',
    icon: 'build',
    outlineIcon: 'build-outline',
    detailPath: 'M18 34v8M28 34v11',
  },
  clean: {
    tone: 'success',
    icon: 'sparkles',
    outlineIcon: 'sparkles-outline',
    detailPath:
      'M13 32a4 4 0 1 0 .1 0zM25 39a3 3 0 1 0 .1 0zM36 32a3 3 0 1 0 .1 0z',
  },
  gas: {
    tone: 'purple',
    icon: 'snow',
    outlineIcon: 'snow-outline',
    detailPath: 'M19 29c0 13 18 16 34 11',
  },
  install: {
    tone: 'warning',
    icon: 'construct',
    outlineIcon: 'construct-outline',
    detailPath: 'M15 29v11l9-11M34 29v11l9-11',
  },
  inspect: {
    tone: 'indigo',
    icon: 'search',
    outlineIcon: 'search-outline',
    detailPath: 'M8 39h8l4-6 6 12 4-6h10',
  },
  contract: {
    tone: 'success',
    icon: 'shield-checkmark',
    outlineIcon: 'shield-checkmark-outline',
    detailPath: 'M16 34l-2 8M26 34v10M36 34l2 8',
  },
} as const satisfies Record<string, ServiceDrawingDefinition>;

export type ServiceDrawingName = keyof typeof SERVICE_DRAWINGS;
