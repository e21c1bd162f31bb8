import { SIGN_IN_CODE_MINUTES } from "../../rules/limits.js";

const SUBJECT = "Your Hearthstar sign-in code";
const HOW_TO_USE = `Enter it in the app within ${SIGN_IN_CODE_MINUTES} minutes. It works once.`;
const NOT_YOU =
  "If you didn't ask for it, you can ignore this email. Nobody can sign in without the code.";
const FONT =
  "-apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

// Mail apps drop style sheets and most layout, hence the table and the inline styles.
function html(code) {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${SUBJECT}</title>
</head>
<body style="margin:0;padding:32px 20px;background:#F7F6F3;color:#1A1917;font-family:${FONT}">
  <table role="presentation" align="center" width="100%" style="max-width:440px;background:#FFFFFF;border:1px solid #E0DDD6;border-radius:16px">
    <tr><td style="padding:32px">
      <p style="margin:0 0 24px;font-size:17px;font-weight:700"><span aria-hidden="true" style="color:#E9A820">&#9733;</span> Hearthstar</p>
      <h1 style="margin:0 0 16px;font-size:24px">Your sign-in code</h1>
      <p style="margin:0 0 16px;padding:20px 0;border-radius:12px;background:#1A1917;color:#E9A820;font-size:36px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
      <p style="margin:0 0 24px;font-size:15px;line-height:22px">${HOW_TO_USE}</p>
      <p style="margin:0;color:#64615A;font-size:13px;line-height:20px">${NOT_YOU}</p>
    </td></tr>
  </table>
</body>
</html>`;
}

export function signInEmail(code) {
  return {
    subject: SUBJECT,
    text: `${SUBJECT} is ${code}\n\n${HOW_TO_USE}\n\n${NOT_YOU}\n`,
    html: html(code),
  };
}
