import type { Language } from '@corkloom/core';
import type { Mail } from './mailer';

interface Invitation {
  ownerName: string;
  ownerEmail: string;
  projectName: string;
  link: string;
}

const WORDING: Record<Language, (invitation: Invitation) => Omit<Mail, 'to'>> = {
  en: ({ ownerName, ownerEmail, projectName, link }) => ({
    subject: `${ownerName} shared “${projectName}” with you`,
    text: `${ownerName} (${ownerEmail}) invited you to edit “${projectName}” in Corkloom.\n\n${link}\n\nSign in with this email address, or create a free account with it, and the project will be there.`,
  }),
  ar: ({ ownerName, ownerEmail, projectName, link }) => ({
    subject: `دعوة من ${ownerName} إلى «${projectName}»`,
    text: `وصلتك دعوة من ${ownerName} (${ownerEmail}) لتحرير «${projectName}» في Corkloom.\n\n${link}\n\nسجّل الدخول بهذا البريد الإلكتروني، أو أنشئ به حسابًا مجانيًا، وستجد المشروع هناك.`,
  }),
  es: ({ ownerName, ownerEmail, projectName, link }) => ({
    subject: `${ownerName} ha compartido «${projectName}» contigo`,
    text: `${ownerName} (${ownerEmail}) te ha invitado a editar «${projectName}» en Corkloom.\n\n${link}\n\nInicia sesión con esta dirección de correo, o crea con ella una cuenta gratuita, y encontrarás el proyecto.`,
  }),
  fr: ({ ownerName, ownerEmail, projectName, link }) => ({
    subject: `${ownerName} a partagé « ${projectName} » avec vous`,
    text: `${ownerName} (${ownerEmail}) vous invite à modifier « ${projectName} » dans Corkloom.\n\n${link}\n\nConnectez-vous avec cette adresse e-mail, ou créez un compte gratuit avec celle-ci, pour retrouver le projet.`,
  }),
  de: ({ ownerName, ownerEmail, projectName, link }) => ({
    subject: `${ownerName} hat „${projectName}“ mit dir geteilt`,
    text: `${ownerName} (${ownerEmail}) hat dich eingeladen, „${projectName}“ in Corkloom zu bearbeiten.\n\n${link}\n\nMelde dich mit dieser E-Mail-Adresse an oder erstelle damit ein kostenloses Konto, dann findest du das Projekt dort.`,
  }),
  pt: ({ ownerName, ownerEmail, projectName, link }) => ({
    subject: `${ownerName} compartilhou “${projectName}” com você`,
    text: `${ownerName} (${ownerEmail}) convidou você para editar “${projectName}” no Corkloom.\n\n${link}\n\nEntre com este e-mail, ou crie uma conta gratuita com ele, e o projeto estará lá.`,
  }),
  it: ({ ownerName, ownerEmail, projectName, link }) => ({
    subject: `${ownerName} ha condiviso “${projectName}” con te`,
    text: `${ownerName} (${ownerEmail}) ti invita a modificare “${projectName}” in Corkloom.\n\n${link}\n\nAccedi con questo indirizzo email, o usalo per creare un account gratuito, e troverai il progetto.`,
  }),
  tr: ({ ownerName, ownerEmail, projectName, link }) => ({
    subject: `${ownerName}, “${projectName}” projesini sizinle paylaştı`,
    text: `${ownerName} (${ownerEmail}), sizi Corkloom’da “${projectName}” projesini düzenlemeye davet etti.\n\n${link}\n\nProjeyi görmek için bu e-posta adresiyle oturum açın veya ücretsiz bir hesap oluşturun.`,
  }),
  hi: ({ ownerName, ownerEmail, projectName, link }) => ({
    subject: `${ownerName} ने आपके साथ “${projectName}” शेयर किया`,
    text: `${ownerName} (${ownerEmail}) ने आपको Corkloom में “${projectName}” पर काम करने का न्योता भेजा है।\n\n${link}\n\nइस ईमेल पते से साइन इन करें या मुफ़्त खाता बनाएँ। प्रोजेक्ट आपको वहीं मिलेगा।`,
  }),
  ja: ({ ownerName, ownerEmail, projectName, link }) => ({
    subject: `${ownerName}さんが「${projectName}」を共有しました`,
    text: `${ownerName}さん（${ownerEmail}）から、Corkloomの「${projectName}」の編集に招待されました。\n\n${link}\n\nこのメールアドレスでログインするか、無料アカウントを作成すると、プロジェクトが表示されます。`,
  }),
  zh: ({ ownerName, ownerEmail, projectName, link }) => ({
    subject: `${ownerName} 与你共享了“${projectName}”`,
    text: `${ownerName}（${ownerEmail}）邀请你在 Corkloom 中编辑“${projectName}”。\n\n${link}\n\n使用此邮箱地址登录或创建免费账户，即可看到该项目。`,
  }),
};

/** A name must not start a line of its own, or turn the text after it around. */
function inline(name: string): string {
  return name.replace(/[\s\p{Cc}\p{Bidi_Control}]+/gu, ' ').trim();
}

export function inviteMail(to: string, language: Language, invitation: Invitation): Mail {
  const ownerName = inline(invitation.ownerName);
  const projectName = inline(invitation.projectName);
  return { to, ...WORDING[language]({ ...invitation, ownerName, projectName }) };
}
