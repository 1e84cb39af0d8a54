// The twelve acceptance checks, on an iPhone. One file, because each takes seconds to load the app.
import './acceptance/move-in';
import './acceptance/updates';
import './acceptance/maintenance';
import './acceptance/rent';
import './acceptance/packages';
import './acceptance/amenities';
