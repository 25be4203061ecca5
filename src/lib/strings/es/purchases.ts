import type { purchases as english } from '../en/purchases';

export const purchases: typeof english = {
  'status.free': 'Versión gratuita',
  'status.lifetime': 'De por vida',
  'status.subscribed': 'Semanal hasta el %{date}',
  'status.expired': 'Suscripción vencida',
  'rating.failed': 'Ahora no se puede valorar la app. Inténtalo más tarde.',

  'paywall.title': 'Planifica sin límites',
  'paywall.open': 'Desbloquear planes ilimitados',
  'paywall.body.free':
    'Los cinco primeros planes son gratis. Desbloquea la app para añadir todos los que quieras.',
  'paywall.body.subscribed':
    'Tu suscripción dura hasta el %{date}. El pago único no la cancela: puedes hacerlo en la tienda de apps.',
  'paywall.body.expired':
    'Tu suscripción venció el %{date}. Conservas todos tus planes. Desbloquea la app para tener más de cinco.',
  'paywall.lifetime': 'Un solo pago, para siempre',
  'paywall.weekly': 'Suscripción semanal',
  'paywall.perWeek': '%{price} a la semana',
  'paywall.loading': 'Consultando precios…',
  'paywall.retry': 'Reintentar',
  'paywall.local': 'Esta versión usa una tienda local de prueba. No se cobra nada.',
  'purchase.unavailable': 'Compras no disponibles, inténtalo más tarde',
  'purchase.boughtLifetime': 'Gracias. Has desbloqueado la app para siempre.',
  'purchase.boughtWeekly': 'Gracias. Tu suscripción semanal ya está activa.',
  'purchase.restored': 'Compra restaurada.',
  'purchase.nothingToRestore': 'No hay ninguna compra activa que restaurar.'
};
