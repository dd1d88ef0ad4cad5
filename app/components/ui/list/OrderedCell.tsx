// A phone's screen reader goes by where rows are drawn, whatever their order in the tree.
export { View as OrderedCell } from 'react-native'
