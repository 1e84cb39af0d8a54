export interface PackagesTables {}
