export interface CloudSync {}
