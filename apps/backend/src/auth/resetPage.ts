import { MIN_PASSWORD_LENGTH } from './secrets';

const STYLE = `
  :root { color-scheme: light dark; font: 1rem/1.5 system-ui, sans-serif; }
  body { margin: 0; background: Canvas; }
  main { max-width: 22rem; margin: 12vh auto 0; padding: 0 1.25rem; overflow-wrap: anywhere; }
  h1 { font-size: 1.5rem; }
  label { display: block; margin-top: 1rem; }
  input, button { box-sizing: border-box; width: 100%; min-height: 3rem; padding: 0 .75rem; font: inherit; }
  button { margin-top: 1.5rem; border: 0; border-radius: 4px; background: #17405a; color: #fff; cursor: pointer; }
  [role=alert] { padding: .5rem .75rem; border-radius: 4px; background: #fde7e7; color: #8c1d18; }`;

const escapeHtml = (text: string): string => text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);

const page = (title: string, content: string): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title} - Metal Sales</title>
<style>${STYLE}</style>
<main><h1>${title}</h1>${content}</main>
</html>`;

const passwordField = (name: string, label: string): string =>
  `<label>${label}<input type="password" name="${name}" autocomplete="new-password" required></label>`;

/** The form posts to its own address, which carries the token. */
export const resetForm = (userId: string, problem: string | null): string =>
  page(
    'Choose a new password',
    `<p>For <strong>${escapeHtml(userId)}</strong>. Use at least ${MIN_PASSWORD_LENGTH} characters.</p>
    ${problem ? `<p role="alert">${escapeHtml(problem)}</p>` : ''}
    <form method="post">
      <input hidden autocomplete="username" value="${escapeHtml(userId)}">
      ${passwordField('password', 'New password')}
      ${passwordField('repeated', 'Repeat it')}
      <button>Set password</button>
    </form>`,
  );

export const RESET_DONE_PAGE = page(
  'Password changed',
  '<p>Go back to the app and sign in with your new password.</p>',
);

export const RESET_EXPIRED_PAGE = page(
  'This link no longer works',
  '<p>It was used already or has run out. Ask for a new one with "Forgot password" in the app.</p>',
);
