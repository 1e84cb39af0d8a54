/** Something that the server depends on is down or too slow; asking again later may work. */
export class Unavailable extends Error {}
