/** Run as a child process with TZ set, since a Jest worker cannot change its time zone. */
import { getDayBeforeTime } from '../src/domains/reminders/times';

const cases: [number, string][] = JSON.parse(process.argv[2] ?? '[]');
console.log(JSON.stringify(cases.map(([instant, time]) => getDayBeforeTime(instant, time))));
