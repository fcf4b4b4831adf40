#pragma once

#include <fcntl.h>
#include <unistd.h>

namespace cyclora {

// Waits until the file's content has reached the disk. Returns false and sets errno on failure.
inline bool synchronizeFile(int descriptor) {
#ifdef __APPLE__
  // After Apple's fsync, the drive may still store a later rename before the content.
  return fcntl(descriptor, F_BARRIERFSYNC) == 0;
#else
  return fsync(descriptor) == 0;
#endif
}

}  // namespace cyclora
