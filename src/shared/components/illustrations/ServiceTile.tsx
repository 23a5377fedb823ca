import {IconTile} from '../ui/IconTile';
import {SERVICE_DRAWINGS, type ServiceDrawingName} from './serviceDrawings';

interface ServiceTileProps {
  drawing: ServiceDrawingName;
}

export function ServiceTile({drawing}: ServiceTileProps) {
  const {outlineIcon, tone} = SERVICE_DRAWINGS[drawing];

  return <IconTile icon={outlineIcon} tone={tone} />;
}
