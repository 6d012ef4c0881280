import type { ArabicCatalog } from '../arabicCatalog';
import type { common as english } from '../en/common';

export const common: ArabicCatalog<typeof english> = {
  appName: 'شَدَّة',
  cancel: 'إلغاء',
  close: 'إغلاق',
  decrease: 'إنقاص: {{label}}',
  delete: 'حذف',
  done: 'تم',
  edit: 'تعديل',
  goBack: 'رجوع',
  increase: 'زيادة: {{label}}',
  loadFailed: 'تعذّر التحميل',
  loading: 'جارٍ التحميل',
  needsConnection: 'يحتاج هذا إلى اتصال بالإنترنت.',
  offline: 'لا يوجد اتصال. عملك محفوظ على هذا الجهاز.',
  retry: 'إعادة المحاولة',
  salaam: 'السلام عليكم',
  save: 'حفظ',
  share: 'مشاركة',
  undo: 'تراجع',
  unknownTopic: 'موضوع آخر',
  tabs: {
    Home: 'الرئيسية',
    Classes: 'الصفوف',
    Practice: 'التدريب',
    Inbox: 'الإشعارات',
    Profile: 'حسابي',
  },
  tabWithUnread: '{{label}}، غير المقروء: {{unreadCount}}',
  notFound: {
    title: 'الصفحة غير موجودة',
    message: 'هذا الرابط ناقص أو لم يعد يعمل.',
    action: 'العودة إلى البداية',
  },
  crash: {
    title: 'حدث خطأ',
    message: 'توقفت هذه الصفحة عن العمل. إجاباتك وعملك المحفوظ في أمان.',
    retry: 'المحاولة مجددًا',
  },
};
