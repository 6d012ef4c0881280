export type ShareMethod = 'shareSheet' | 'clipboard';
