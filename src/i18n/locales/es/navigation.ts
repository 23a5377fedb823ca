import type {navigation as en} from '../en/navigation';

export const navigation: typeof en = {
  tabs: {
    Home: 'Inicio',
    Requests: 'Solicitudes',
    Contracts: 'Contratos',
    Jobs: 'Trabajos',
    Map: 'Mapa',
    Manage: 'Gestión',
    Account: 'Cuenta',
  },
  openingAccount: 'Abriendo tu cuenta',
  crash: {
    title: 'Lo sentimos, algo salió mal',
    message:
      'Tus reservas y borradores están a salvo. Reinicia Coolside para continuar.',
    restart: 'Reiniciar Coolside',
  },
};
