#pragma once

#include <filesystem>

namespace cyclora {

// A temporary sibling of a directory, which takes its place once complete and is removed otherwise.
class PendingDirectory {
 public:
  explicit PendingDirectory(std::filesystem::path finalPath);
  PendingDirectory(const PendingDirectory&) = delete;
  PendingDirectory& operator=(const PendingDirectory&) = delete;
  ~PendingDirectory();

  const std::filesystem::path& getPath() const { return path_; }
  // Replaces whatever is at the final path.
  void commit();

 private:
  std::filesystem::path finalPath_;
  std::filesystem::path path_;
};

}  // namespace cyclora
