import { packageFile } from '../core/packageFiles';

export const DISPLAY_FONT_FILE = packageFile('assets/fonts/Fredoka-SemiBold.ttf');

/** The mascot. Like the slice, it fills whatever box it is put in. */
export const PICKLE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 120 120" aria-hidden="true">
<g transform="rotate(7 60 60)" fill="none" stroke="#173312" stroke-width="3" stroke-linecap="round">
<path d="M62 12q0-6 6-8" stroke="#4E9430" stroke-width="5"/>
<path fill="#6DB33F" d="M62 12c15 0 25 10 25 25 0 9-2 14-2 23s3 13 3 22c0 16-12 27-27 27-17 0-27-12-29-29
-1-9-1-20 1-34 2-20 12-34 29-34z"/>
<g stroke="none" fill="#4E9430"><path d="M86 80c1 16-10 27.5-25 27.5-9 0-16-3-20-9 20 7 41 0 45-18.5z"/>
<circle cx="46" cy="82" r="2.6"/><circle cx="60" cy="89" r="2.6"/><circle cx="72" cy="79" r="2.6"/></g>
<g stroke="none" fill="#F59C8B"><ellipse cx="42" cy="59" rx="4.5" ry="3"/><ellipse cx="78" cy="59" rx="4.5" ry="3"/></g>
<path d="M44 28q4-8 12-9.5" stroke="#B5E07A" stroke-width="3.5"/>
<g fill="#FFFFFF" stroke-width="2.5"><circle cx="50" cy="46" r="8"/><circle cx="71" cy="46" r="8"/></g>
<g fill="#173312" stroke="none"><circle cx="51" cy="46.5" r="3.8"/><circle cx="72" cy="46.5" r="3.8"/></g>
<path d="M52 61q8.5 9 17 0"/></g></svg>`;

/** The crinkle-cut slice that sits between two options. */
export const SLICE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" aria-hidden="true">
<path fill="#DDF0B0" stroke="#4E9430" stroke-width="6" stroke-linejoin="round" d="M90 50
Q101.2 63.7 84.6 70Q87.5 87.5 70 84.6Q63.7 101.2 50 90Q36.3 101.2 30 84.6Q12.5 87.5 15.4 70
Q-1.2 63.7 10 50Q-1.2 36.3 15.4 30Q12.5 12.5 30 15.4Q36.3 -1.2 50 10Q63.7 -1.2 70 15.4
Q87.5 12.5 84.6 30Q101.2 36.3 90 50z"/></svg>`;

export const SLICE_INK = '#173312';
