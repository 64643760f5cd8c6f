import app from './app.json' with { type: 'json' };
import browse from './browse.json' with { type: 'json' };
import calendar from './calendar.json' with { type: 'json' };
import eligibility from './eligibility.json' with { type: 'json' };
import glossary from './glossary.json' with { type: 'json' };
import map from './map.json' with { type: 'json' };
import notices from './notices.json' with { type: 'json' };
import reminders from './reminders.json' with { type: 'json' };
import sources from './sources.json' with { type: 'json' };

export default {
  ...app,
  ...browse,
  ...calendar,
  ...eligibility,
  ...glossary,
  ...map,
  ...notices,
  ...reminders,
  ...sources,
};
