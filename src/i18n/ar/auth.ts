import type { ArabicCatalog } from '../arabicCatalog';
import type { auth as english } from '../en/auth';

export const auth: ArabicCatalog<typeof english> = {
  signIn: 'تسجيل الدخول',
  signUp: 'إنشاء حساب',
  name: 'الاسم',
  email: 'البريد الإلكتروني',
  password: 'كلمة المرور',
  passwordHint: '{{minPasswordLength}} أحرف على الأقل.',
  showPassword: 'إظهار ما كتبته',
  hidePassword: 'إخفاء ما كتبته',
  institution: 'المدرسة أو الحلقة (اختياري)',
  language: 'اللغة',

  signInTitle: 'أهلًا بعودتك',
  signInMessage: 'تدريبك وصفوفك في انتظارك.',
  signInForLink: 'يلزم تسجيل الدخول أو إنشاء حساب لفتح الرابط.',
  forgotPassword: 'نسيت كلمة المرور؟',
  needAccount: 'ليس لديك حساب؟ إنشاء حساب',

  signUpTitle: 'إنشاء حسابك',
  signUpMessage: 'حساب واحد للتعلّم والتعليم.',
  haveAccount: 'لديّ حساب',

  resetTitle: 'استعادة كلمة المرور',
  resetMessage: 'سنرسل إلى بريدك رابطًا لاختيار كلمة مرور جديدة.',
  sendResetLink: 'إرسال الرابط',
  resetSent: 'إن كان للبريد {{email}} حساب فسيصله الرابط. قد يكون في الرسائل غير المرغوب فيها.',
  backToSignIn: 'العودة إلى تسجيل الدخول',
};
