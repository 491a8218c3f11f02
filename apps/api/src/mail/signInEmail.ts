import { type Language, SIGN_IN_CODE_LIFETIME_MS } from '@portico/core';

const LIFETIME_MINUTES = SIGN_IN_CODE_LIFETIME_MS / 60_000;

const MESSAGES = {
  en: {
    subject: 'Your Portico sign-in code',
    instruction: 'Enter this code in Portico to sign in:',
    expiry: `It works once and expires in ${LIFETIME_MINUTES} minutes.`,
    disclaimer: 'If you didn’t ask for it, you can ignore this email.',
  },
  es: {
    subject: 'Tu código de acceso a Portico',
    instruction: 'Escribe este código en Portico para iniciar sesión:',
    expiry: `Sirve una sola vez y caduca en ${LIFETIME_MINUTES} minutos.`,
    disclaimer: 'Si no lo pediste, puedes ignorar este correo.',
  },
  pt: {
    subject: 'Seu código de acesso ao Portico',
    instruction: 'Digite este código no Portico para entrar:',
    expiry: `Ele vale uma única vez e expira em ${LIFETIME_MINUTES} minutos.`,
    disclaimer: 'Se você não o pediu, pode ignorar este e-mail.',
  },
} satisfies Record<Language, unknown>;

export interface EmailContent {
  subject: string;
  text: string;
  html: string;
}

/** The subject omits `code`, because lock screens and mail server logs show subjects. */
export function buildSignInEmail(code: string, language: Language): EmailContent {
  const { subject, instruction, expiry, disclaimer } = MESSAGES[language];
  return {
    subject,
    text: `${instruction}\n\n${code}\n\n${expiry} ${disclaimer}\n`,
    html: `<!doctype html>
<html lang="${language}">
  <body style="max-width: 28rem; margin: 2rem auto; padding: 0 1rem; font: 17px/1.5 Georgia, serif">
    <h1 style="font-size: 22px">Portico</h1>
    <p>${instruction}</p>
    <p style="font: bold 34px monospace; letter-spacing: 6px">${code}</p>
    <p>${expiry} ${disclaimer}</p>
  </body>
</html>`,
  };
}
