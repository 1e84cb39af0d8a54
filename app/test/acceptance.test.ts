// The twelve acceptance checks, on an iPhone. One file, because each takes seconds to load the app.
import './acceptance/moving-in';
import './acceptance/updates';
import './acceptance/repairs';
import './acceptance/rent';
import './acceptance/packages';
import './acceptance/amenities';
