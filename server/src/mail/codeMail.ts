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
  es: (code, minutes) => ({
    subject: `${code} es tu código de Corkloom`,
    text: `Tu código de Corkloom es ${code}\n\nEs válido durante ${minutes} minutos. Si no lo has pedido, puedes ignorar este mensaje.`,
  }),
  fr: (code, minutes) => ({
    subject: `${code} est votre code Corkloom`,
    text: `Votre code Corkloom est ${code}\n\nIl est valable ${minutes} minutes. Si vous ne l’avez pas demandé, vous pouvez ignorer ce message.`,
  }),
  de: (code, minutes) => ({
    subject: `${code} ist dein Corkloom-Code`,
    text: `Dein Corkloom-Code lautet ${code}\n\nEr gilt ${minutes} Minuten. Wenn du ihn nicht angefordert hast, kannst du diese Nachricht ignorieren.`,
  }),
  pt: (code, minutes) => ({
    subject: `${code} é o seu código do Corkloom`,
    text: `Seu código do Corkloom é ${code}\n\nEle vale por ${minutes} minutos. Se você não o pediu, pode ignorar esta mensagem.`,
  }),
  it: (code, minutes) => ({
    subject: `${code} è il tuo codice Corkloom`,
    text: `Il tuo codice Corkloom è ${code}\n\nÈ valido per ${minutes} minuti. Se non l’hai richiesto, puoi ignorare questo messaggio.`,
  }),
  tr: (code, minutes) => ({
    subject: `Corkloom kodunuz: ${code}`,
    text: `Corkloom kodunuz: ${code}\n\nKod ${minutes} dakika geçerlidir. Bunu siz istemediyseniz bu iletiyi yok sayabilirsiniz.`,
  }),
  hi: (code, minutes) => ({
    subject: `आपका Corkloom कोड ${code} है`,
    text: `आपका Corkloom कोड ${code} है\n\nयह ${minutes} मिनट तक मान्य है। अगर आपने इसे नहीं माँगा था, तो इस संदेश को अनदेखा कर दें।`,
  }),
  ja: (code, minutes) => ({
    subject: `Corkloomの確認コード：${code}`,
    text: `Corkloomの確認コード：${code}\n\nこのコードは${minutes}分間有効です。お心当たりがない場合は、このメールを破棄してください。`,
  }),
  zh: (code, minutes) => ({
    subject: `你的 Corkloom 验证码是 ${code}`,
    text: `你的 Corkloom 验证码是 ${code}\n\n验证码在 ${minutes} 分钟内有效。如非本人操作，请忽略此邮件。`,
  }),
};

export function codeMail(to: string, language: Language, code: string, minutes: number): Mail {
  return { to, ...WORDING[language](code, minutes) };
}
