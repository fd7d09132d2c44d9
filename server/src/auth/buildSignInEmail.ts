import type { MailMessage } from '../ServerContext.ts';

export function buildSignInEmail(
  to: string,
  code: string,
  lifetimeMinutes: number,
): MailMessage {
  const instruction = `Enter this code in Afterdial to sign in. It works once, for ${lifetimeMinutes} minutes.`;
  const footer = 'If you didn’t ask for it, you can ignore this email.';
  return {
    to,
    subject: `${code} is your Afterdial sign-in code`,
    text: `${code}\n\n${instruction}\n\n${footer}\n`,
    html: `<!doctype html>
<html lang="en">
  <body style="margin:0;padding:32px 16px;background:#F1F5F9;font-family:Inter,Helvetica,Arial,sans-serif;color:#1D283A">
    <div style="max-width:400px;margin:0 auto;padding:32px;background:#FFFFFF;border:1px solid #E1E7EF;border-radius:12px">
      <p style="margin:0 0 24px;font-size:20px;font-weight:700;color:#2463EB">Afterdial</p>
      <p style="margin:0;font-size:16px;line-height:24px">${instruction}</p>
      <p style="margin:24px 0;padding:16px;background:#E4ECFD;border-radius:12px;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
      <p style="margin:0;font-size:13px;color:#5C6B7F">${footer}</p>
    </div>
  </body>
</html>`,
  };
}
