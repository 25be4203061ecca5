export const share = {
  'share.title': 'Share or print',
  'share.share': 'Share',
  'share.print': 'Print',
  'share.preview': 'Preview of %{year}',
  'share.getApp': 'Get the app',
  'share.failed': 'That couldn’t be shared or printed. Try again.',
  'choice.story': 'Story',
  'choice.post': 'Post',
  'choice.a4': 'PDF A4',
  'choice.letter': 'PDF Letter'
};
