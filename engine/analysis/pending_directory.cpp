#include "analysis/pending_directory.hpp"

#include <random>
#include <string>

namespace cyclora {

PendingDirectory::PendingDirectory(std::filesystem::path finalPath)
    : finalPath_(finalPath.has_filename() ? std::move(finalPath) : finalPath.parent_path()),
      path_(finalPath_.string() + ".partial-" + std::to_string(std::random_device()())) {
  std::filesystem::create_directories(path_);
}

PendingDirectory::~PendingDirectory() {
  std::error_code ignoredError;
  std::filesystem::remove_all(path_, ignoredError);
}

void PendingDirectory::commit() {
  std::filesystem::remove_all(finalPath_);
  std::filesystem::rename(path_, finalPath_);
}

}  // namespace cyclora
