/*
 * Loads every store that registers with the lifecycle or the device's copy, or that has a `Write` to resume.
 * Metro puts off a module that is imported by name until that name is first used, which would be too late,
 * so these imports name nothing and have a file to themselves.
 */
import './activity';
import './appConfig';
import './destinations';
import './draft';
import './earnedTitle';
import './feeds';
import './friends';
import './invitations';
import './linkPick';
import './live';
import './myPolls';
import './polls';
import './posting';
import './profile';
import './pushes';
import './quickPick';
import './safety';
import './session';
import './subscription';
import './Write';
