#pragma once

#include <algorithm>
#include <map>
#include <vector>

namespace cyclora {

// Union-find over frame indices. A set's root is its smallest member.
class DisjointSets {
 public:
  explicit DisjointSets(const std::vector<int>& members) {
    for (const int member : members) parents_[member] = member;
  }

  int findRoot(int member) {
    while (parents_.at(member) != member) member = parents_[member] = parents_[parents_[member]];
    return member;
  }

  // Returns false if the two were in one set already.
  bool mergeSets(int first, int second) {
    const int firstRoot = findRoot(first);
    const int secondRoot = findRoot(second);
    parents_[std::max(firstRoot, secondRoot)] = std::min(firstRoot, secondRoot);
    return firstRoot != secondRoot;
  }

  // The sets and their members ascend.
  std::vector<std::vector<int>> listSets() {
    std::map<int, std::vector<int>> membersByRoot;
    for (const auto& entry : parents_) membersByRoot[findRoot(entry.first)].push_back(entry.first);
    std::vector<std::vector<int>> sets;
    for (auto& entry : membersByRoot) sets.push_back(std::move(entry.second));
    return sets;
  }

 private:
  std::map<int, int> parents_;
};

}  // namespace cyclora
