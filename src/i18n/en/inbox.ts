export const inbox = {
  clearAll: 'Clear all',
  emptyTitle: 'Nothing here',
  emptyMessage: 'New quizzes, grades and news from your classes will appear here.',
  showOlder: 'Show older',
  unread: 'Unread',
  today: 'Today',
  yesterday: 'Yesterday',
  tapFailedTitle: 'Couldn’t open this notification',
  otherAccount: 'It belongs to an account that isn’t signed in on this device.',
};
