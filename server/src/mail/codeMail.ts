import type { Language } from '@corkloom/core';
import type { Mail } from './mailer';

const WORDING: Record<Language, (code: string, minutes: number) => Omit<Mail, 'to'>> = {
  en: (code, minutes) => ({
    subject: `${code} is your Corkloom code`,
    text: `Your Corkloom code is ${code}\n\nIt works for ${minutes} minutes. If you did not ask for it, you can ignore this message.`,
  }),
  ar: (code, minutes) => ({
    subject: `رمزك في Corkloom هو ${code}`,
    text: `رمزك في Corkloom هو ${code}\n\nالرمز صالح لمدة ${minutes} دقائق. إن لم تطلبه فتجاهل هذه الرسالة.`,
  }),
};

export function codeMail(to: string, language: Language, code: string, minutes: number): Mail {
  return { to, ...WORDING[language](code, minutes) };
}
