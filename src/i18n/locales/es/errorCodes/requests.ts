import type {requestsErrorCodes as en} from '../../en/errorCodes/requests';

export const requestsErrorCodes: typeof en = {
  follow_up_not_allowed:
    'Una visita de seguimiento requiere un trabajo terminado en la misma propiedad, y solo puede haber una por trabajo.',
  invalid_image: 'No pudimos leer esa foto. Elige otra.',
  invalid_transition:
    'El estado de esta solicitud ha cambiado y ya no es posible hacerlo.',
  not_rateable:
    'Un trabajo solo se puede valorar una vez, cuando está terminado.',
  not_reschedulable: 'Ya es tarde para reprogramar esta visita desde la app.',
  not_sharing_location:
    'Solo puedes compartir tu ubicación mientras vas de camino a un trabajo.',
  photo_unavailable:
    'Una foto ya no está disponible. Quita las fotos y añádelas de nuevo.',
  price_changed:
    'El precio ha cambiado. Revisa el nuevo total y confirma de nuevo.',
  service_unavailable: 'Este servicio ya no se ofrece. Elige otro.',
  too_many_unpaid_requests:
    'Ya hay tres solicitudes por pagar. Paga una antes de reservar otra.',
  upload_limit:
    'Has subido demasiadas fotos hoy. Continúa sin esta o inténtalo mañana.',
};
