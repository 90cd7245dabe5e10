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
