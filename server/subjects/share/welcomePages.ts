import { html } from 'ghtml';
import { PICKLE_SVG } from '../../pages/artwork';
import type { Page } from '../../pages/page';
import type { Doors } from './doors';
import { doorButtons, linkPage } from './linkPage';
import type { Matchup } from './previewImage';

export const WELCOME_IMAGE_PATH = '/pages/preview.jpg';
export const WELCOME_MATCHUP: Matchup = { heading: 'In a pickle? Ask around.', A: 'This one', B: 'That one' };

interface Welcome {
  title: string;
  description: string;
  action: string;
}

function welcomePage({ title, description, action }: Welcome, doors: Doors, publicUrl: string): Page {
  return linkPage(
    { title, description, imageUrl: publicUrl + WELCOME_IMAGE_PATH, imageAlt: 'This one or that one?' },
    html`<div class="welcome">
        !${PICKLE_SVG}
        <h1>${title}</h1>
        <p>${description}</p>
      </div>
      !${doorButtons(doors, action)}
      <p class="quiet smallprint">Quick Poll is free to join. You sign in with an Apple Account.</p>`,
  );
}

/** For every poll that a visitor may not see. It is told nothing of the poll, not even whether there is one. */
export function signInPage(doors: Doors, publicUrl: string): Page {
  const title = "Someone's in a pickle";
  const description = 'Two options, one quick vote. Sign in to Quick Poll to see whether this one is shared with you.';
  return welcomePage({ title, description, action: 'Sign in to see it' }, doors, publicUrl);
}

/** Names and photos need sign-in, so the page repeats the link's handle and looks nobody up. */
export function invitePage(handle: string | null, doors: Doors, publicUrl: string): Page {
  const welcome = handle
    ? {
        title: `Join @${handle} on Quick Poll`,
        description: 'Post two options, let your friends vote, and get a winner when time runs out.',
        action: 'Sign in to add them',
      }
    : {
        title: "This invite doesn't look right",
        description: 'Ask your friend to send it again, or sign in to Quick Poll and search for their handle.',
        action: 'Sign in',
      };
  return welcomePage(welcome, doors, publicUrl);
}
