export interface AmenitiesTables {}
