// What an iPhone does beyond the acceptance checks. One file, because each takes seconds to load the app.
import './flows/amenities';
import './flows/community';
import './flows/desk';
import './flows/links';
import './flows/live';
import './flows/notifications';
import './flows/packages';
import './flows/pickers';
import './flows/rent';
import './flows/maintenance';
import './flows/updates';
