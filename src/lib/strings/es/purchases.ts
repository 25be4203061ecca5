import type { purchases as english } from '../en/purchases';

export const purchases: typeof english = {
  'status.free': 'Gratis',
  'status.lifetime': 'De por vida',
  'status.subscribed': 'Semanal hasta el %{date}',
  'status.expired': 'Vencida',
  'rating.failed': 'No se puede valorar ahora, inténtalo más tarde',

  'paywall.title': 'Planifica sin límites',
  'paywall.body':
    'Los cinco primeros planes son gratis. Desbloquea la app para añadir todos los que quieras.',
  'paywall.lifetime': 'Un solo pago, para siempre',
  'paywall.weekly': 'Suscripción semanal',
  'paywall.perWeek': '%{price} a la semana',
  'paywall.loading': 'Consultando precios…',
  'paywall.retry': 'Reintentar',
  'paywall.local': 'Esta versión usa una tienda local de prueba. No se cobra nada.',
  'purchase.unavailable': 'Compras no disponibles, inténtalo más tarde',
  'purchase.restored': 'Compra restaurada.',
  'purchase.nothingToRestore': 'No hay ninguna compra activa que restaurar.'
};
