import type { ArabicCatalog } from '../arabicCatalog';
import type { inbox as english } from '../en/inbox';

export const inbox: ArabicCatalog<typeof english> = {
  clearAll: 'مسح الكل',
  emptyTitle: 'لا شيء هنا',
  emptyMessage: 'ستظهر هنا الاختبارات الجديدة والدرجات وأخبار صفوفك.',
  showOlder: 'عرض الأقدم',
  unread: 'غير مقروء',
  today: 'اليوم',
  yesterday: 'أمس',
  tapFailedTitle: 'تعذّر فتح هذا الإشعار',
  otherAccount: 'هذا الإشعار لحساب غير مسجَّل الدخول على هذا الجهاز.',
};
