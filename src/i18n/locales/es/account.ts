import type {account as en} from '../en/account';

export const account: typeof en = {
  editProfile: 'Editar perfil',
  profileSaved: 'Perfil guardado',
  customerSince: 'Cliente desde {{date}}',
  emailNote: 'Tu correo es el de la cuenta con la que inicias sesión.',
  callFirm: 'Llamar a {{firmName}}',
  version: 'Coolside {{version}}',
  language: 'Idioma',
  signOut: {
    title: '¿Cerrar sesión?',
    message:
      'Este teléfono dejará de mostrar tus avisos y se eliminarán los borradores sin enviar.',
  },
  deletion: {
    action: 'Solicitar eliminación de datos',
    title: '¿Eliminar tu cuenta y tus datos?',
    customerMessage:
      'Tu sesión se cerrará ahora. En un plazo de 30 días borraremos tu nombre, teléfono, direcciones y fotos, cancelaremos y reembolsaremos las próximas visitas y terminaremos tus contratos.',
    staffMessage:
      'Tu sesión se cerrará ahora. En un plazo de 30 días borraremos tu nombre, teléfono y correo. Tus trabajos se conservan, sin tu nombre.',
    confirm: 'Solicitar eliminación',
    keep: 'Conservar mi cuenta',
  },
  queue: {
    title: 'Solicitudes de eliminación',
    emptyTitle: 'No hay solicitudes de eliminación',
    emptyMessage:
      'Aquí aparecen las solicitudes de la app. Si alguien lo pide por teléfono o correo, añádela desde su ficha de cliente.',
    findCustomer: 'Buscar un cliente',
    unnamed: 'Cuenta sin nombre',
    requestedOn: 'Solicitada el {{date}}',
    cancelledVisits_one: 'Se cancelará y reembolsará {{count}} visita.',
    cancelledVisits_other: 'Se cancelarán y reembolsarán {{count}} visitas.',
    cancelledContracts_one: 'Terminará {{count}} contrato.',
    cancelledContracts_other: 'Terminarán {{count}} contratos.',
    withdrawnCharges: 'Se anularán {{amount}} de cargos sin pagar.',
    blocked_one:
      'Hay {{count}} solicitud por pagar, en camino o en curso. Podrás borrar la cuenta cuando termine.',
    blocked_other:
      'Hay {{count}} solicitudes por pagar, en camino o en curso. Podrás borrar la cuenta cuando terminen.',
  },
  erase: {
    action: 'Borrar',
    title: '¿Borrar la cuenta de {{name}}?',
    message:
      'Su nombre, datos de contacto, direcciones, notas y fotos se borran para siempre. Los pagos se conservan de forma anónima.',
    confirm: 'Borrar cuenta',
    done: 'Cuenta borrada',
  },
  withdraw: {
    action: 'Retirar',
    title: '¿Retirar esta solicitud?',
    message:
      'Hazlo solo si {{name}} ha pedido conservar la cuenta. No se borrará nada.',
    confirm: 'Retirar solicitud',
  },
};
