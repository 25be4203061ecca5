import type { share as english } from '../en/share';

export const share: typeof english = {
  'share.title': 'Compartir o imprimir',
  'share.share': 'Compartir',
  'share.print': 'Imprimir',
  'share.preview': 'Vista previa de %{year}',
  'share.getApp': 'Descarga la app',
  'share.failed': 'No se pudo compartir o imprimir. Vuelve a intentarlo.',
  'choice.story': 'Historia',
  'choice.post': 'Post',
  'choice.a4': 'PDF A4',
  'choice.letter': 'PDF Carta'
};
