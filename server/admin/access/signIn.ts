import { Hono, type Context, type MiddlewareHandler } from 'hono';
import { html } from 'hono/html';
import type { Db } from '../../db/open';
import { postedForm } from '../form';
import { fieldView } from '../views/fields';
import { plainPage, type Page } from '../views/page';
import { isPassword } from './password';
import { clientAddress } from './proxy';
import { endSession, hasSession, startSession } from './session';
import { passwordThrottle } from './throttle';

const SIGN_IN = '/admin/sign-in';

function signInPage(c: Context, problem?: string): Page {
  return plainPage(
    c,
    'Sign in',
    html`<form class="card" method="post" action="${SIGN_IN}">
      ${fieldView({ name: 'password', label: 'Password', kind: 'password' }, '', { problem, focus: true })}
      <button class="button primary">Sign in</button>
    </form>`,
  );
}

export function signInRoutes(db: Db): Hono {
  const throttle = passwordThrottle();
  return new Hono()
    .get('/sign-in', (c) => signInPage(c))
    .post('/sign-in', async (c) => {
      const { password = '' } = (await postedForm(c)).typed;
      const client = clientAddress(c);
      const wait = throttle.take(client, Date.now());
      if (wait > 0) {
        c.status(429);
        c.header('Retry-After', `${wait}`);
        return signInPage(c, `Too many wrong passwords. Try again in ${wait} ${wait === 1 ? 'second' : 'seconds'}.`);
      }
      if (!(await isPassword(db, password))) {
        c.status(401);
        return signInPage(c, 'Wrong password');
      }
      throttle.forgive(client);
      await startSession(c, db);
      return c.redirect('/admin/products', 303);
    })
    .post('/sign-out', (c) => {
      endSession(c);
      return c.redirect(SIGN_IN, 303);
    });
}

export function requireSession(db: Db): MiddlewareHandler {
  return async (c, next) => {
    if (await hasSession(c, db)) return next();
    if (c.req.method !== 'POST') return c.redirect(SIGN_IN, 303);
    // A redirect would drop the form. From this page, a reload sends it again.
    c.status(401);
    return plainPage(
      c,
      'You are signed out',
      html`<div class="card">
        <p>Nothing was saved. To keep what you typed, sign in on a new tab, then come back and reload this page.</p>
        <a class="button primary" href="${SIGN_IN}" target="_blank">Sign in on a new tab</a>
      </div>`,
    );
  };
}
