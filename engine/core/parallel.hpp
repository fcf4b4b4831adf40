#pragma once

#include <functional>
#include <limits>

#include "core/job_context.hpp"

namespace cyclora {

struct ParallelOptions {
  // Limits the thread count, for work whose memory use is per thread.
  int maxThreadCount = std::numeric_limits<int>::max();
  // Reports the finished share of the items as the context's progress.
  bool reportsProgress = false;
  // Starts all items at once if they are fewer than two a thread. Five long items on four threads
  // would otherwise end with three cores idle for as long as one item takes.
  bool hasLongItems = false;
  // Lets a call from inside an item use all threads, for items that are partly serial.
  bool allowsNestedThreads = false;
};

// Calls `processItem(index)` for 0 <= index < itemCount, starting items in ascending order.
// Checks for interruption before each item, and rethrows the first exception once all threads have stopped.
// By default, a call from inside `processItem` runs on the calling thread alone.
void runInParallel(const JobContext& context, int itemCount, const std::function<void(int)>& processItem,
                   const ParallelOptions& options = {});

}  // namespace cyclora
