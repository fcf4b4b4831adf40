#include "core/parallel.hpp"

#include <algorithm>
#include <atomic>
#include <exception>
#include <mutex>
#include <thread>
#include <utility>
#include <vector>

namespace cyclora {
namespace {

thread_local bool isParallelWorker = false;

int chooseThreadCount(int coreCount, int itemCount, const ParallelOptions& options) {
  if (isParallelWorker) return 1;
  const bool startsAllItems = options.hasLongItems && itemCount < 2 * coreCount;
  return std::min({startsAllItems ? itemCount : coreCount, options.maxThreadCount, itemCount});
}

}  // namespace

void runInParallel(const JobContext& context, int itemCount, const std::function<void(int)>& processItem,
                   const ParallelOptions& options) {
  const int threadCount = chooseThreadCount(context.getEnvironment().threadCount, itemCount, options);
  std::atomic<int> nextIndex = 0;
  std::atomic<int> finishedCount = 0;
  std::mutex errorMutex;
  std::exception_ptr firstError;

  const auto processItems = [&] {
    const bool wasParallelWorker = std::exchange(
        isParallelWorker, isParallelWorker || (threadCount > 1 && !options.allowsNestedThreads));
    try {
      for (int index = nextIndex++; index < itemCount; index = nextIndex++) {
        context.checkInterruption();
        processItem(index);
        if (options.reportsProgress) context.reportProgress(static_cast<double>(++finishedCount) / itemCount);
      }
    } catch (...) {
      nextIndex = itemCount;
      const std::lock_guard lock(errorMutex);
      if (!firstError) firstError = std::current_exception();
    }
    isParallelWorker = wasParallelWorker;
  };

  std::vector<std::thread> threads;
  for (int threadIndex = 1; threadIndex < threadCount; ++threadIndex) threads.emplace_back(processItems);
  processItems();
  for (std::thread& thread : threads) thread.join();
  if (firstError) std::rethrow_exception(firstError);
}

}  // namespace cyclora
